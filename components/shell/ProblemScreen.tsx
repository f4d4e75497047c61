import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { YStack } from 'tamagui';

import { Button, EmptyState, screenContentStyle, Sky } from '@/components/ui';

interface ProblemScreenProps {
  problem: 'newerDatabase' | 'unreadableDatabase' | 'crash' | 'notFound';
  onAction(): void;
}

/** Needs neither the navigator nor the services, since it shows when they are missing. */
export function ProblemScreen({ problem, onAction }: ProblemScreenProps) {
  const { t } = useTranslation();
  const action = problem === 'notFound' ? t('problem.notFound.action') : t('tryAgain');
  return (
    <YStack flex={1} position="relative">
      <Sky />
      <ScrollView
        contentInsetAdjustmentBehavior="scrollableAxes"
        contentContainerStyle={screenContentStyle}
      >
        <EmptyState title={t(`problem.${problem}.title`)} message={t(`problem.${problem}.message`)}>
          <Button label={action} onPress={onAction} style={{ marginTop: 12 }} />
        </EmptyState>
      </ScrollView>
    </YStack>
  );
}
