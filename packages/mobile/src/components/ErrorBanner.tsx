// Why a request failed. Shows nothing without an error.

import { describeError } from '../services/api/errors';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: unknown;
}

export function ErrorBanner({ error }: ErrorBannerProps) {
  return error ? <Banner tone="danger" title={describeError(error)} /> : null;
}
