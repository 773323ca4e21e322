import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, useWindowDimensions, View } from 'react-native';
import Row from '../../design-system/components/Row';
import SectionTitle from '../../design-system/components/SectionTitle';
import { spacing } from '../../design-system/tokens';
import { groupIntoSections, splitIntoChunks } from '../../domain/collections';
import { useContent } from '../../hooks/useContent';
import { useScrollProps } from '../../hooks/useScrollProps';
import SituationTile from './SituationTile';

const SINGLE_COLUMN_FONT_SCALE = 1.4;

function renderRow({ item: situations, index }) {
  return (
    <Row align="stretch" style={{ paddingTop: index > 0 ? spacing.md : 0 }}>
      {situations.map((situation) => (
        <SituationTile key={situation.id} situation={situation} />
      ))}
    </Row>
  );
}

/** All situations as tiles, by section. The most common ones come first, without a heading. */
export default function SituationGrid({ header }) {
  const { t } = useTranslation('caddie');
  const { situations } = useContent();
  const columnCount = useWindowDimensions().fontScale > SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
  const sections = useMemo(
    () =>
      groupIntoSections(situations, ({ section }) => section).map(({ key, data }) => ({
        key,
        data: splitIntoChunks(data, columnCount),
      })),
    [situations, columnCount],
  );

  return (
    <SectionList
      {...useScrollProps()}
      sections={sections}
      keyExtractor={([situation]) => situation.id}
      initialNumToRender={7}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderItem={renderRow}
      renderSectionHeader={({ section }) =>
        section.key === 'common' ? (
          <View style={{ height: spacing.md }} />
        ) : (
          <SectionTitle title={t(`sections.${section.key}`)} isInList />
        )
      }
    />
  );
}

SituationGrid.propTypes = { header: PropTypes.element.isRequired };
