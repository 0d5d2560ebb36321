import type { RateStore } from '../store/rateStore';
import { createRequiredContext } from './createRequiredContext';

export const [RateContext, useRateStore] = createRequiredContext<RateStore>('RateContext');
