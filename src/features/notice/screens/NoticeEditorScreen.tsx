import { useState } from 'react';
import { DataView } from '@/components/DataView';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { useLiveDocument } from '@/core/server';
import type { NoticeContent } from '@/domain/notice';
import { NoticeEditor } from '../components/NoticeEditor';
import { copyNotice, createAdvisoryDraft } from '../noticeTemplates';
import { useNotice } from '../useNotice';

export function NoticeEditorScreen({
  route,
}: RouteProps<{ noticeId?: string; copiedId?: string; reportId?: string } | undefined>) {
  const { noticeId, copiedId, reportId } = route.params ?? {};
  const noticeSource = useNotice(noticeId ?? copiedId);
  const reportSource = useLiveDocument('sightingReports', reportId ?? null);
  const [lapsedContent, setLapsedContent] = useState<NoticeContent>();
  const copiedContent = lapsedContent ?? (copiedId ? noticeSource.data : null);
  const report = reportSource.data;

  if (copiedContent) return <NoticeEditor key="copy" createDraft={(now) => copyNotice(now, copiedContent)} />;
  if (report)
    return (
      <NoticeEditor reportId={report.id} createDraft={(now) => createAdvisoryDraft(now, report.sighting)} />
    );
  if (noticeSource.data)
    return <NoticeEditor publishedNotice={noticeSource.data} onCopy={setLapsedContent} />;
  if (!noticeId && !copiedId && !reportId) return <NoticeEditor />;
  return (
    <Screen title="Notice">
      <DataView<unknown> source={reportId ? reportSource : noticeSource} />
    </Screen>
  );
}
