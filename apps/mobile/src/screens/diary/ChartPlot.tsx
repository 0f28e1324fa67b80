import {
  GLUCOSE_STATUSES,
  type ChartGeometry,
  type ChartPoint,
  type GlucoseStatus,
} from '@steadyfork/core'
import { useMemo } from 'react'
import { Circle, Line, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../providers/ThemeProvider'
import { STATUS_STYLES } from './readingStyles'

/** With less width for each point, the line and large markers would hide the points. */
const MIN_SPARSE_POINT_SPACING = 5

/** One path for all markers of a status, since hundreds of native Circle views are slow. */
function buildMarkerPath(points: ChartPoint[], status: GlucoseStatus, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return points
    .filter((point) => point.status === status)
    .map(
      ({ x, y }) =>
        `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
    )
    .join('')
}

interface Props {
  geometry: ChartGeometry
  width: number
  height: number
  selectedPoint?: ChartPoint
}

export function ChartPlot({ geometry, width, height, selectedPoint }: Props) {
  const { colors } = useTheme()
  const { points, band, linePath, valueTicks } = geometry
  const isSparse = width / points.length >= MIN_SPARSE_POINT_SPACING
  const getColor = (status: GlucoseStatus) => colors[STATUS_STYLES[status].chartColor]
  const markerPaths = useMemo(
    () =>
      GLUCOSE_STATUSES.map((status) => ({
        status,
        path: buildMarkerPath(points, status, isSparse ? 4.5 : 2.2),
      })),
    [points, isSparse],
  )

  return (
    <>
      <Rect width={width} y={band.y} height={band.height} rx={6} fill={colors.primaryContainer} />
      {valueTicks
        .filter(({ isTargetBound }) => !isTargetBound)
        .map(({ y }) => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.outline}
            strokeOpacity={0.35}
            strokeDasharray="3 4"
          />
        ))}
      {isSparse && (
        <Path
          d={linePath}
          fill="none"
          stroke={colors.fibre}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      {markerPaths.map(({ status, path }) => (
        <Path
          key={status}
          d={path}
          fill={getColor(status)}
          stroke={colors.surface}
          strokeWidth={isSparse ? 1.5 : 0}
        />
      ))}
      {selectedPoint && (
        <>
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={0}
            y2={height}
            stroke={colors.outline}
          />
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={6.5}
            fill={colors.surface}
            stroke={getColor(selectedPoint.status)}
            strokeWidth={4}
          />
        </>
      )}
    </>
  )
}
