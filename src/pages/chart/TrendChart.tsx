import type { ReactNode } from 'react';
import type { TrendPoint } from '../../models/chart/trends';
import { formatNumber } from '../../models/common/formats';
import './trend.css';

interface Plot {
  low: number;
  high: number;
  /** One for the values and, for blood pressure, one for the diastolic. Each point is `x y` out of 100. */
  lines: string[][];
}

// A steady reading must look steady, so the scale is never stretched over a trivial range.
const MIN_SPAN_SHARE = 0.06;

function plot(points: TrendPoint[]): Plot {
  const values = points.flatMap(({ value, diastolic }) => (diastolic === null ? value : [value, diastolic]));
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const slack = Math.max(0, most * MIN_SPAN_SHARE - (most - least)) / 2;
  const low = Math.floor(least - slack);
  // An even span puts the middle mark on a whole number.
  const high = low + 2 * Math.max(1, Math.ceil((most + slack - low) / 2));
  const [start = 0, end = 0] = [points[0]?.at, points.at(-1)?.at];
  const lines = (['value', 'diastolic'] as const).map((part) =>
    points.flatMap(({ at, [part]: value }, index) => {
      const across = end > start ? (at - start) / (end - start) : index / (points.length - 1);
      return value === null
        ? []
        : `${(across * 100).toFixed(2)} ${(((high - value) / (high - low)) * 100).toFixed(2)}`;
    }),
  );
  return { low, high, lines: lines.filter((line) => line.length > 0) };
}

// The drawing stretches to its box. A dot is a line of no length with round ends, which keeps its shape.
function Lines({ lines, dots }: { lines: string[][]; dots: 'all' | 'last' }): ReactNode {
  return (
    <svg className="trend-lines" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden="true">
      {lines.map((line, index) => (
        <g key={index}>
          <polyline points={line.join(' ')} />
          <path d={(dots === 'all' ? line : line.slice(-1)).map((point) => `M${point}h0`).join('')} />
        </g>
      ))}
    </svg>
  );
}

/** The shape of a trend, small enough for a row. */
export function Sparkline({ points }: { points: TrendPoint[] }): ReactNode {
  if (points.length < 2) return null;
  return (
    <div className="sparkline">
      <Lines lines={plot(points).lines} dots="last" />
    </div>
  );
}

interface TrendChartProps {
  title: string;
  points: TrendPoint[];
  dateOf: (at: number) => string;
}

const MAX_DOTS = 40;

/** Readings over time. The figures themselves are listed beside it. */
export function TrendChart({ title, points, dateOf }: TrendChartProps): ReactNode {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  const { low, high, lines } = plot(points);
  const [from, to] = [dateOf(first.at), dateOf(last.at)];
  return (
    <div
      className="trend"
      role="img"
      aria-label={`${title} trend: ${points.length} readings from ${from} to ${to}`}
    >
      <div className="trend-scale">
        {[high, (high + low) / 2, low].map((mark) => (
          <span key={mark}>{formatNumber(mark)}</span>
        ))}
      </div>
      <div className="trend-area">
        <Lines lines={lines} dots={points.length <= MAX_DOTS ? 'all' : 'last'} />
      </div>
      <div className="trend-dates">
        <span>{from}</span>
        <span>{to}</span>
      </div>
    </div>
  );
}
