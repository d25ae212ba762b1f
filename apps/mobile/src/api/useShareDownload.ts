import { useDevice } from "../device/DeviceContext";
import { useApi } from "./useApi";

type Download = {
  path: string;
  params?: object;
  name: string;
  mimeType: string;
};

/** Fetches a file from the server and opens it in the share sheet. */
export function useShareDownload() {
  const api = useApi();
  const { share } = useDevice();

  return async ({ path, params, ...file }: Download): Promise<void> => {
    const { data } = await api.get<ArrayBuffer>(path, {
      params,
      responseType: "arraybuffer",
    });
    await share.file({ ...file, bytes: new Uint8Array(data) });
  };
}
