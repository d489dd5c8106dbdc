export const INDEPENDENCE_NOTICE =
  'Tidemark is independent of the cruise line and its casino program.';
