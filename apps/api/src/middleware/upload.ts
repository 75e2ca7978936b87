import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError, tooLarge } from '../lib/errors';

type UploadRules = { fileNames: readonly string[]; maxBytes: number };

const FORM_LIMITS = { fields: 10, fieldSize: 64 * 1024, fieldNestingDepth: 0 };

function toRefusal(error: unknown, { fileNames, maxBytes }: UploadRules): ApiError {
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') return tooLarge('The file', maxBytes);
  if (code === 'LIMIT_UNEXPECTED_FILE') {
    return new ApiError('INVALID', `Send each file once, as "${fileNames.join('" or "')}".`);
  }
  return new ApiError('INVALID', 'The upload arrived incomplete or damaged. Please try again.');
}

/**
 * Reads a multipart request into memory, so that a broken one leaves nothing on disk. Gives the
 * files by name; the other fields go to `request.body`.
 */
export async function receiveUpload(
  request: Request,
  response: Response,
  rules: UploadRules,
): Promise<Record<string, Buffer | undefined>> {
  const parse = multer({ limits: { ...FORM_LIMITS, fileSize: rules.maxBytes } }).fields(
    rules.fileNames.map((name) => ({ name, maxCount: 1 })),
  );
  const error = await new Promise<unknown>((resolve) => void parse(request, response, resolve));
  if (error) throw toRefusal(error, rules);

  const files = Object.values<Express.Multer.File | Express.Multer.File[]>(request.files ?? {});
  return Object.fromEntries(files.flat().map((file) => [file.fieldname, file.buffer]));
}
