import { loadContent } from '@redstake/content';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import RulePhoto from '../../../src/components/rules/RulePhoto';
import { RULE_PHOTO_SOURCES } from '../../../src/components/rules/rulePhotoSources';
import { ThemeContext } from '../../../src/context/ThemeContext';
import { createTheme } from '../../../src/design-system/themes';
import { createI18n } from '../../../src/i18n/createI18n';

const PHOTO = {
  id: 'pond',
  caption: 'Red stakes by a pond',
  author: 'Sample Author',
  licence: 'CC BY 4.0',
};

it('shows a photo with its caption, author and licence', () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeContext value={createTheme('light', false)}>
        <RulePhoto photo={PHOTO} />
      </ThemeContext>
    </I18nextProvider>,
  );

  expect(screen.getByLabelText(PHOTO.caption)).toBeOnTheScreen();
  expect(screen.getByText('Photo: Sample Author, CC BY 4.0')).toBeOnTheScreen();
});

it('has an image file for exactly the photos in the content', () => {
  const photoIds = loadContent('en').rules.flatMap(({ photos }) => photos.map(({ id }) => id));

  expect(Object.keys(RULE_PHOTO_SOURCES).sort()).toEqual(photoIds.sort());
});
