import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Picture from '../../components/common/Picture';
import PaywallOffer from '../../components/premium/PaywallOffer';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Column from '../../design-system/components/Column';
import IconButton from '../../design-system/components/IconButton';
import IconList from '../../design-system/components/IconList';
import Screen from '../../design-system/components/Screen';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import { coursePalette } from '../../design-system/coursePalette';
import { layoutStyles } from '../../design-system/layoutStyles';
import { spacing } from '../../design-system/tokens';
import { useIsPremium } from '../../hooks/useAccess';
import { useGoBack } from '../../hooks/useGoBack';

const BENEFITS = ['course', 'simulation', 'coach'];

/** Offers premium, and confirms it once the user has it. */
export default function PaywallScreen() {
  const { t } = useTranslation('premium');
  const { top, bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isPremium = useIsPremium();
  return (
    <Screen extendsUnderStatusBar>
      <StatusBar barStyle="dark-content" />
      <View style={{ height: top, backgroundColor: coursePalette.sky }} />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: bottom }}>
        <Picture id={isPremium ? 'trophy' : 'putting-green'} aspectRatio={isPremium ? 1.5 : 2.6} />
        <Column style={layoutStyles.padded}>
          <AppText variant="display" role="heading">
            {t(isPremium ? 'successTitle' : 'title')}
          </AppText>
          <IconList
            items={BENEFITS.map((benefit) => ({
              icon: 'checkmark',
              text: t(`benefits.${benefit}`),
            }))}
          />
          {!isPremium && <PaywallOffer />}
        </Column>
      </ScrollView>
      {isPremium && (
        <ScreenFooter>
          <Button label={t('common:actions.continue')} onPress={goBack} />
        </ScreenFooter>
      )}
      <View style={[styles.closeButton, { top: top + spacing.xs }]}>
        <IconButton
          icon="close"
          background="surface"
          label={t('common:actions.close')}
          onPress={goBack}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ closeButton: { position: 'absolute', left: spacing.lg } });
