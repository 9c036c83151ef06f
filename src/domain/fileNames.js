import dayjs from 'dayjs';

/**
 * Joins `parts` into a file name of lower-case ASCII letters, digits and
 * hyphens. The share sheet parses the path as a URL, so nothing else is safe.
 */
export function buildFileName(parts, extension) {
  const words = ['kilotally', ...parts]
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return `${words.join('-')}.${extension}`;
}

/** The time keeps a later export from replacing an earlier one of the same day. */
export function buildDatedFileName(parts, extension, now) {
  return buildFileName(
    [...parts, dayjs(now).format('YYYY-MM-DD-HHmm')],
    extension,
  );
}
