import { formatRound } from '@aprumo/domain/format/numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { usePalette, type Tone } from '../../theme/accent';
import { colors, sizes, space } from '../../theme/tokens';
import { Button } from '../button';
import { Row } from '../layout';
import { Tap } from '../tap';
import { Text } from '../text';
import { AxisText } from './axis-text';
import { axisMarks, type Chart } from './chart';

const FIRST_BARS = 5;
const BAR_HEIGHT = 10;

/** A ranking, each bar under its name and value. A tap adds its detail. */
export function BarChart({
  chart,
  tone,
}: {
  chart: Chart;
  tone?: Tone;
}): ReactElement {
  const { t } = useTranslation();
  const { main } = usePalette(tone);
  const [tapped, setTapped] = useState<string>();
  const [whole, setWhole] = useState(false);
  const { marks, top } = axisMarks(chart.points);
  const shown = whole ? chart.points : chart.points.slice(0, FIRST_BARS);
  const along = (value: number): string => `${(100 * value) / top}%`;
  const anchors: Record<number, 'start' | 'end'> = { 0: 'start', [top]: 'end' };
  return (
    <View>
      {shown.map(({ key, label, value, valueText, detail }) => (
        <Tap
          key={key}
          aria-expanded={key === tapped}
          onPress={() => setTapped(key === tapped ? undefined : key)}
          style={styles.bar}
        >
          <Row>
            <Text numberOfLines={key === tapped ? undefined : 1} grow>
              {label}
            </Text>
            <Text variant="label" tabular>
              {valueText}
            </Text>
          </Row>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect width="100%" height={BAR_HEIGHT} rx={3} fill={colors.fill} />
            <Rect width={along(value)} height={BAR_HEIGHT} rx={3} fill={main} />
          </Svg>
          {key === tapped && <Text variant="caption">{detail}</Text>}
        </Tap>
      ))}
      <View aria-hidden>
        <Svg width="100%" height={40}>
          <Line x2="100%" y1={4} y2={4} stroke={colors.border} />
          {marks.map((mark) => (
            <AxisText
              key={mark}
              x={along(mark)}
              y={19}
              textAnchor={anchors[mark] ?? 'middle'}
            >
              {formatRound(mark)}
            </AxisText>
          ))}
          <AxisText x="50%" y={36} textAnchor="middle">
            {chart.valueAxis}
          </AxisText>
        </Svg>
      </View>
      {shown.length < chart.points.length && (
        <Button
          label={t('common.seeAll')}
          variant="plain"
          small
          onPress={() => setWhole(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touch, gap: space.xs, paddingBottom: space.md },
});
