import { useApi } from "../../api/useApi";
import { showFailure } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";

/** Opens one of the server's own pages over the app. */
export function useOpenPage() {
  const api = useApi();
  const { links } = useDevice();

  return (path: "/privacy" | "/terms" | "/contact"): void => {
    links.open(api.getUri({ url: path })).catch(showFailure);
  };
}
