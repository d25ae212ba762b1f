import { useConnection } from "./ApiContext";

/** Turns an API path into the `source` of an image that only its owner may fetch. */
export function useImageSource() {
  const { client, headers } = useConnection();
  return (path: string) => ({ uri: client.getUri({ url: path }), headers });
}
