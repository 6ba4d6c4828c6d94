import { ApiException } from '../../common/errors/api-exception.js';
import { LIMITS } from '../../common/limits.js';
import type { InspectionRefusal } from './inspection/inspection-result.js';

const decimalFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

function formatBytes(byteCount: number): string {
  const mebibytes = byteCount / 1024 ** 2;
  return mebibytes < 1024
    ? `${decimalFormat.format(mebibytes)} MB`
    : `${decimalFormat.format(mebibytes / 1024)} GB`;
}

export function createFileMissingError(fileKeys: string[]): ApiException {
  return new ApiException(422, 'file_missing', 'A file needs to be uploaded again.', { fileKeys });
}

export function createFileTooLargeError(maxBytes: number): ApiException {
  const message = `This file is too large. The limit is ${formatBytes(maxBytes)}.`;
  return new ApiException(413, 'file_too_large', message);
}

export function createQuotaExceededError(usedBytes: number): ApiException {
  const usage = `${formatBytes(usedBytes)} of ${formatBytes(LIMITS.storageQuotaBytes)}`;
  const message = `There is not enough storage for this file. You have used ${usage}.`;
  return new ApiException(413, 'quota_exceeded', message, { usedBytes });
}

export function createDailyLimitError(): ApiException {
  const message = "You have reached today's upload limit. Try again tomorrow.";
  return new ApiException(413, 'daily_upload_limit', message);
}

export function createOffsetMismatchError(receivedBytes: number): ApiException {
  const message = 'The upload was interrupted. Try again.';
  return new ApiException(409, 'offset_mismatch', message, { receivedBytes });
}

export function createRefusalError(refusal: InspectionRefusal): ApiException {
  switch (refusal) {
    case 'unreadable':
      return new ApiException(422, 'file_unreadable', 'This file cannot be opened');
    case 'unplayable':
      return new ApiException(
        422,
        'media_unplayable',
        'This format does not play on every tablet and phone, so it cannot be shared. Use an MP3, M4A or MP4 (H.264) copy.',
      );
    case 'passwordRequired':
      return new ApiException(
        422,
        'pdf_password_protected',
        'This PDF is protected by a password. Import a copy without one.',
      );
    case 'tooManyPages':
      return new ApiException(
        422,
        'file_too_large',
        `This PDF has too many pages. The limit is ${decimalFormat.format(LIMITS.handoutMaxPages)}.`,
      );
  }
}
