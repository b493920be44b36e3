import type { ApiErrorCode } from '@dry-run/domain';
import { expect } from 'vitest';

export async function expectRefusal(call: Promise<unknown>, code: ApiErrorCode, details = {}) {
  await expect(call).rejects.toMatchObject({ code, details });
}
