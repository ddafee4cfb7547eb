import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { BackContext, BarActionContext } from './screen-context';
import { ScreenFrame, type BodyProps } from './screen-frame';
import { frame } from './screen-styles';
import { Text } from './text';

interface TitledProps extends BodyProps {
  title: string;
  subtitle?: string;
}

/** A tab's first screen: a large title, with round actions on the right. */
export function TabScreen({
  title,
  subtitle,
  actions,
  ...body
}: TitledProps & { actions?: ReactNode }): ReactElement {
  const bar = (
    <Row gap="sm" style={frame.tabBar}>
      <Stack gap="none" grow>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="label"
            color="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
  return <ScreenFrame bar={bar} aboveTabs {...body} />;
}

export interface ScreenProps extends TitledProps {
  action?: ReactNode;
  /** Instead of the navigator's own way back. */
  onBack?: () => unknown;
}

/** An inner screen: a white bar with back, the title and one action. */
export function Screen({
  title,
  subtitle,
  action,
  onBack,
  ...body
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = onBack ?? use(BackContext);
  const bar = (
    <Row gap="xs" style={frame.innerBar}>
      {goBack && (
        <IconButton
          icon="arrow-left"
          variant="plain"
          label={t('common.back')}
          onPress={goBack}
          style={frame.back}
        />
      )}
      <Stack gap="none" grow>
        <Text variant="section" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {action ?? use(BarActionContext)}
    </Row>
  );
  return <ScreenFrame bar={bar} {...body} />;
}
