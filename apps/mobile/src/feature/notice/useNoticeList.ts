import { useEffect } from "react";

import { useMarkReadUpTo, useNotices } from "./noticeQueries";

export function useNoticeList(activityId: string) {
  const query = useNotices(activityId);
  const { mutate: markReadUpTo } = useMarkReadUpTo(activityId);
  const firstPage = query.data?.pages[0];
  const notices = query.data?.pages.flatMap((page) => page.notices);
  const newestUnreadId = notices?.find((notice) => notice.unread)?.id;

  useEffect(() => {
    if (newestUnreadId) markReadUpTo(newestUnreadId);
  }, [newestUnreadId, markReadUpTo]);

  const isAdministrator =
    firstPage !== undefined && firstPage.role !== "member";
  return {
    query,
    notices,
    activityName: firstPage?.activityName,
    isAdministrator,
    canWrite: isAdministrator && !firstPage.archived,
  };
}
