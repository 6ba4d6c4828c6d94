// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  "passwordMinLength": 8,
  "passwordMaxBytes": 72,
  "displayNameMaxLength": 60,
  "emailMaxLength": 254,
  "bookCodeLength": 12,
  "titleMaxLength": 60,
  "collectionNameMaxLength": 40,
  "notebookMaxPages": 200,
  "handoutMaxBytes": 52428800,
  "handoutMaxPages": 2000,
  "mediaMaxBytes": 524288000,
  "mediaMaxDurationSec": 86400,
  "annotationSnapshotMaxBytes": 10485760,
  "storageQuotaBytes": 2147483648,
  "dailyUploadMaxBytes": 4294967296,
  "dailyUploadMaxFiles": 2000,
  "uploadChunkBytes": 5242880,
  "uploadExpiryDays": 7,
  "jsonBodyMaxBytes": 262144,
  "jsonMaxDepth": 16,
  "attemptWindowSec": 900,
  "signInMaxAttempts": 10,
  "redeemMaxAttempts": 20,
  "authMaxAttemptsPerIp": 10000
} as const;
