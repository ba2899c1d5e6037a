import { isAxiosError } from 'axios'
import {
  CloudFolderError,
  type CloudFolderErrorCode,
} from '@/services/CloudFolder'
import type { ApiSchemas } from '../ApiSchemas'

function getErrorCode(error: unknown): CloudFolderErrorCode {
  if (!isAxiosError<ApiSchemas['ErrorResponse'] | null>(error)) {
    return 'serverError'
  }
  if (!error.response) return 'offline'
  if (error.response.status === 401) return 'expired'

  switch (error.response.data?.code) {
    case 'dropbox_not_configured':
      return 'notConfigured'
    case 'directory_too_large':
      return 'tooManyFiles'
    default:
      return 'serverError'
  }
}

/** `error` is not kept as the cause, because it holds the bearer token. */
export function convertToCloudFolderError(error: unknown): CloudFolderError {
  return new CloudFolderError(getErrorCode(error))
}
