import type { MixablePaint, MixingModel, PreparedPaint } from './mixing-model';

const cachesByModel = new WeakMap<MixingModel, WeakMap<MixablePaint, PreparedPaint>>();

/** Memoizes `model.preparePaint` by object identity, so `paint` must not be mutated afterward. */
export function getPreparedPaint(paint: MixablePaint, model: MixingModel): PreparedPaint {
  let cache = cachesByModel.get(model);
  if (!cache) {
    cache = new WeakMap();
    cachesByModel.set(model, cache);
  }
  let preparedPaint = cache.get(paint);
  if (!preparedPaint) {
    preparedPaint = model.preparePaint(paint);
    cache.set(paint, preparedPaint);
  }
  return preparedPaint;
}
