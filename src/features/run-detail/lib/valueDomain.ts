import { findDomain, padDomain, type Domain } from '@/shared/charts/geometry';
import type { Metric } from '@/shared/model';

import type { ChartSeries } from './chartSeries';

/** In bpm or s/km. Keeps the noise of a steady run from filling the plot. */
const MIN_AXIS_SPAN: Record<Metric, number> = { hr: 40, pace: 80 };
const AXIS_PADDING_FRACTION = 0.06;
const QUANTILE_SAMPLE_COUNT = 500;
/** The fraction of the paces, at each end, that can be outliers. */
const TAIL_FRACTION = 0.08;
/** A pace further than this from the other paces and from the windows is a stop or a GPS error. */
const OUTLIER_MARGIN_SEC_PER_KM = 75;

/** Returns the lower and upper quantile of evenly spaced samples, or none if all are null. */
function estimateQuantiles(values: (number | null)[]): number[] {
  const stride = Math.ceil(values.length / QUANTILE_SAMPLE_COUNT);
  const sortedValues = [];
  for (let index = 0; index < values.length; index += stride) {
    const value = values[index];
    if (value !== null) sortedValues.push(value);
  }
  if (sortedValues.length === 0) return [];

  sortedValues.sort((first, second) => first - second);
  const tailCount = Math.floor(sortedValues.length * TAIL_FRACTION);
  return [sortedValues[tailCount], sortedValues[sortedValues.length - 1 - tailCount]];
}

/** Returns the range of `plottedValues`, without the outliers of a pace series. */
export function findValueRange(series: ChartSeries, plottedValues: number[]): Domain {
  const quantiles = series.metric === 'pace' ? estimateQuantiles(series.values) : [];
  if (quantiles.length === 0) return findDomain(plottedValues);

  const typicalPaces = findDomain([...quantiles, ...series.bounds]);
  const { min, max } = padDomain(typicalPaces, OUTLIER_MARGIN_SEC_PER_KM);
  return findDomain([...quantiles, ...plottedValues.filter((pace) => pace >= min && pace <= max)]);
}

/** Returns a domain that fits `valueRange` and the windows. */
export function computeAxisDomain({ metric, bounds }: ChartSeries, valueRange: Domain): Domain {
  const domain = findDomain([valueRange.min, valueRange.max, ...bounds]);
  const span = domain.max - domain.min;
  const padding = Math.max(span * AXIS_PADDING_FRACTION, (MIN_AXIS_SPAN[metric] - span) / 2);
  return padDomain(domain, padding);
}
