import { Footnote } from '../common/Typography';

/** Explains why rates differ from totals when one of `metricsList` holds a baseline record. */
export function BaselineFootnote({ metricsList, marker = '', ...textProps }) {
  return metricsList.some(metrics => metrics.baselineCount > 0) ? (
    <Footnote {...textProps}>
      {marker}Your first charge, and any after a missed one, only sets a
      starting point. It counts in the totals but not in the figures per 100 km.
    </Footnote>
  ) : null;
}
