import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, YStack } from 'tamagui';

import { palette } from '@/theme/palette';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Moon } from './Moon';
import { Body, Subheading } from './Text';

const Centred = styled(YStack, {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  gap: '4',
  paddingVertical: '8',
});

interface EmptyStateProps {
  /** Without an icon, the moon is shown. */
  icon?: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Centred>
      {icon ? (
        <Card
          width={80}
          height={80}
          borderRadius="pill"
          alignItems="center"
          justifyContent="center"
        >
          <Icon name={icon} size={32} color="periwinkle" />
        </Card>
      ) : (
        <Moon size={160} />
      )}
      <YStack gap="2" maxWidth={300}>
        <Subheading role="heading" aria-level={2} textAlign="center">
          {title}
        </Subheading>
        {message ? (
          <Body color="textMuted" textAlign="center">
            {message}
          </Body>
        ) : null}
      </YStack>
      {children}
    </Centred>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <Centred>
      <ActivityIndicator color={palette.periwinkle} aria-label={t('loading')} />
    </Centred>
  );
}

export function ErrorState({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloudy-night-outline"
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
    >
      <Button label={t('tryAgain')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
