import { ApiException } from '../../common/errors/api-exception.js';
import { LIMITS } from '../../common/limits.js';
import type { InspectionRejection } from './inspection/inspection-result.js';

export function createFileMissingError(fileKeys: string[]): ApiException {
  return new ApiException('file_missing', { details: { fileKeys } });
}

export function createFileTooLargeError(maxBytes: number): ApiException {
  return new ApiException('file_too_large', { params: { maxBytes } });
}

export function createQuotaExceededError(usedBytes: number): ApiException {
  const params = { usedBytes, quotaBytes: LIMITS.storageQuotaBytes };
  return new ApiException('quota_exceeded', { params, details: { usedBytes } });
}

export function createDailyLimitError(): ApiException {
  return new ApiException('daily_upload_limit');
}

export function createOffsetMismatchError(receivedBytes: number): ApiException {
  return new ApiException('offset_mismatch', { details: { receivedBytes } });
}

export function createRejectionError(rejection: InspectionRejection): ApiException {
  switch (rejection) {
    case 'unreadable':
      return new ApiException('file_unreadable');
    case 'unplayable':
      return new ApiException('media_unplayable');
    case 'passwordRequired':
      return new ApiException('pdf_password_protected');
    case 'tooManyPages':
      return new ApiException('too_many_pages', {
        params: { maxPageCount: LIMITS.handoutMaxPages },
      });
  }
}
