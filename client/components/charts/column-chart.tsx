import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { usePalette, type Tone } from '../../theme/accent';
import { colors, radii, space } from '../../theme/tokens';
import { Button } from '../button';
import { ValueRow } from '../detail-rows';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { Tap } from '../tap';
import { Text } from '../text';
import { useWidth } from '../use-width';
import { AxisText } from './axis-text';
import type { Chart } from './chart';
import { AXIS_FONT_SIZE, columnLayout } from './column-layout';

const HEIGHT = 200;

interface ColumnChartProps {
  chart: Chart;
  tone?: Tone;
}

function Plot({
  chart,
  tone,
  selectedIndex,
  onSelect,
}: ColumnChartProps & {
  selectedIndex: number;
  onSelect: (index: number) => void;
}): ReactElement {
  const { main } = usePalette(tone);
  const [width, onLayout] = useWidth();
  const { plot, tickY, rules, columns } = columnLayout(
    chart.points,
    width,
    HEIGHT,
  );
  const drawing = (
    <Svg width={width} height={HEIGHT}>
      <AxisText y={AXIS_FONT_SIZE}>{chart.valueAxis}</AxisText>
      {rules.map(({ y, text }) => (
        <Fragment key={text}>
          <Line
            x1={plot.left}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
          />
          <AxisText x={plot.left - space.xs} y={y + space.xs} textAnchor="end">
            {text}
          </AxisText>
        </Fragment>
      ))}
      {columns.map(({ key, tick, ...box }, index) => (
        <Fragment key={key}>
          <Rect
            {...box}
            rx={2}
            fill={main}
            fillOpacity={index === selectedIndex ? 1 : 0.5}
          />
          {tick ? (
            <AxisText x={box.x + box.width / 2} y={tickY} textAnchor="middle">
              {tick}
            </AxisText>
          ) : null}
        </Fragment>
      ))}
      <AxisText
        x={plot.left + plot.width / 2}
        y={HEIGHT - space.xs}
        textAnchor="middle"
      >
        {chart.pointAxis}
      </AxisText>
    </Svg>
  );
  return (
    <View onLayout={onLayout} style={styles.plot}>
      {width > 0 && (
        <>
          <View aria-hidden style={styles.over}>
            {drawing}
          </View>
          <Row gap="none" align="stretch" style={[styles.over, plot]}>
            {chart.points.map(({ key, label, valueText }, index) => (
              <Tap
                key={key}
                aria-label={`${label}: ${valueText}`}
                tabIndex={-1}
                onPress={() => onSelect(index)}
                style={styles.column}
              />
            ))}
          </Row>
        </>
      )}
    </View>
  );
}

/** A time series with its maximum preselected. The arrows select columns too narrow to tap. */
export function ColumnChart({ chart, tone }: ColumnChartProps): ReactElement {
  const { t } = useTranslation();
  const { points } = chart;
  const [tappedIndex, setTappedIndex] = useState<number>();
  const [listed, setListed] = useState(false);
  const values = points.map(({ value }) => value);
  const selectedIndex = tappedIndex ?? values.indexOf(Math.max(...values));
  const point = points[selectedIndex];
  return (
    <>
      <Row gap="none" style={styles.reading}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('reports.chart.previous')}
          disabled={selectedIndex === 0}
          onPress={() => setTappedIndex(selectedIndex - 1)}
        />
        <Stack gap="none" align="center" grow accessible aria-live="polite">
          <Text variant="caption">{point?.label}</Text>
          <Text variant="card" weight="bold" tabular>
            {point?.valueText}
          </Text>
          <Text variant="caption" weight="regular">
            {point?.detail}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('reports.chart.next')}
          disabled={selectedIndex >= points.length - 1}
          onPress={() => setTappedIndex(selectedIndex + 1)}
        />
      </Row>
      <Plot
        chart={chart}
        tone={tone}
        selectedIndex={selectedIndex}
        onSelect={setTappedIndex}
      />
      <Button
        label={t(
          listed ? 'reports.chart.hideValues' : 'reports.chart.showValues',
        )}
        variant="plain"
        small
        aria-expanded={listed}
        style={styles.toggle}
        onPress={() => setListed(!listed)}
      />
      {listed &&
        points.map(({ key, label, valueText }) => (
          <ValueRow key={key} label={label} value={valueText} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  reading: {
    paddingVertical: space.xs,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  plot: { height: HEIGHT },
  over: { position: 'absolute' },
  column: { flex: 1 },
  toggle: { marginVertical: -space.sm },
});
