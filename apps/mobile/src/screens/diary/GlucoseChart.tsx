import {
  computeChartGeometry,
  countDays,
  DAYS_PER_WEEK,
  findNearestPoint,
  type DateRange,
  type GlucoseReading,
} from '@steadyfork/core'
import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { G, Text as SvgText } from 'react-native-svg'
import { formatGlucose } from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import { SIZES, SPACING, TYPOGRAPHY } from '../../theme'
import { ChartPlot } from './ChartPlot'
import { GlucoseRow } from './ReadingRow'

const PLOT_HEIGHT = 136
const MAX_FONT_SCALE = 1.3
const TRANSITION_MS = 300
/** In multiples of the font size. */
const LABEL_WIDTHS = { value: 2.7, weekday: 2.5, short: 4.6 }

/** Fades and grows the chart in whenever `readings` changes. */
function useEntranceStyle(readings: GlucoseReading[]) {
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(0)
    progress.set(withTiming(1, { duration: TRANSITION_MS }))
  }, [progress, readings])
  return useAnimatedStyle(
    () => ({ opacity: progress.get(), transform: [{ scaleY: 0.9 + 0.1 * progress.get() }] }),
    [progress],
  )
}

interface Props {
  readings: GlucoseReading[]
  range: DateRange
  label: string
}

export function GlucoseChart({ readings, range, label }: Props) {
  const { colors } = useTheme()
  const locale = useLocale()
  const profile = useProfile()
  const window = useWindowDimensions()
  const entranceStyle = useEntranceStyle(readings)
  // The estimate lasts until the first layout, so that the first frame is already drawn.
  const [width, setWidth] = useState(window.width - 2 * (SIZES.gutter + SPACING.lg))
  const [selectedId, setSelectedId] = useState<string>()

  const fontSize = TYPOGRAPHY.micro.fontSize * Math.min(window.fontScale, MAX_FONT_SCALE)
  const dateStyle = countDays(range) <= DAYS_PER_WEEK ? 'weekday' : 'short'
  const plotLeft = LABEL_WIDTHS.value * fontSize
  const plotWidth = width - plotLeft - SPACING.xs
  const maxDateTickCount = Math.floor(plotWidth / (LABEL_WIDTHS[dateStyle] * fontSize))
  const geometry = useMemo(
    () =>
      computeChartGeometry(readings, {
        range,
        settings: profile,
        width: plotWidth,
        height: PLOT_HEIGHT,
        maxDateTickCount,
      }),
    [readings, range, profile, plotWidth, maxDateTickCount],
  )
  const selectedPoint = geometry.points.find((point) => point.reading.id === selectedId)
  const labelProps = {
    fontSize,
    fontFamily: TYPOGRAPHY.micro.fontFamily,
    fill: colors.textSecondary,
  }
  const targetLabelProps = { fontFamily: TYPOGRAPHY.captionStrong.fontFamily, fill: colors.primary }

  function selectNearestPoint({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const position = { x: locationX - plotLeft, y: locationY }
    setSelectedId(findNearestPoint(geometry.points, position)?.reading.id)
  }

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={label}
        // A hidden tab reports a width of 0.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectNearestPoint}
        onResponderRelease={selectNearestPoint}
        // The list takes the touch over when it starts to scroll.
        onResponderTerminate={() => setSelectedId(undefined)}
      >
        <Animated.View style={[styles.drawing, entranceStyle]}>
          <Svg width={width} height={PLOT_HEIGHT + 1.7 * fontSize}>
            {geometry.valueTicks.map(({ labelY, valueMgdl, isTargetBound }) => (
              <SvgText
                key={valueMgdl}
                {...labelProps}
                {...(isTargetBound && targetLabelProps)}
                y={labelY + fontSize / 3}
              >
                {formatGlucose(locale, valueMgdl, profile.glucoseUnit)}
              </SvgText>
            ))}
            <G transform={`translate(${plotLeft} 0)`}>
              <ChartPlot
                geometry={geometry}
                width={plotWidth}
                height={PLOT_HEIGHT}
                selectedPoint={selectedPoint}
              />
              {geometry.dateTicks.map(({ x, date }) => (
                <SvgText
                  key={date}
                  {...labelProps}
                  x={x}
                  y={PLOT_HEIGHT + 1.3 * fontSize}
                  textAnchor="middle"
                >
                  {locale.formatDate(date, dateStyle)}
                </SvgText>
              ))}
            </G>
          </Svg>
        </Animated.View>
      </View>
      {selectedPoint && <GlucoseRow showsDate reading={selectedPoint.reading} />}
    </View>
  )
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } })
