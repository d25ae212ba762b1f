import { useEffect } from "react";

import { showableData } from "../../components/QueryState";
import { useMarkReadUpTo, useNotices } from "./noticeQueries";

export function useNoticeList(activityId: string) {
  const query = useNotices(activityId);
  const { mutate: markReadUpTo } = useMarkReadUpTo(activityId);
  const pages = showableData(query)?.pages;
  const firstPage = pages?.[0];
  const notices = pages?.flatMap((page) => page.notices);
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
