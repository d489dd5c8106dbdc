export interface CatalogClient {
  /**
   * Resolves to the parsed, unvalidated body of `GET /catalog`. Rejects on a timeout, a network
   * failure, a status other than 200 and a body that is not JSON.
   */
  fetchCatalog(since: string | null): Promise<unknown>;
}
