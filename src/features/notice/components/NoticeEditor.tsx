import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { Column, Row, Section } from '@/components/Layout';
import { ConfirmSheet } from '@/components/Sheet';
import { Checkbox } from '@/components/Toggles';
import { useOperation, useOperationQuery } from '@/core/server';
import { hasErrorCode } from '@/domain/common/errors';
import { formatCount } from '@/domain/common/text';
import {
  getNoticePhase,
  isEscalation,
  isUrgent,
  type Notice,
  type NoticeContent,
  noticeContentSchema,
  requiresNotification,
} from '@/domain/notice';
import { getNow } from '@/lib/device/clockStore';
import { useNow } from '@/lib/hooks/useNow';
import { createNoticeDraft, NOTICE_TEMPLATES } from '../noticeTemplates';
import { useNotice } from '../useNotice';
import { NoticeSummary } from './NoticeCard';
import { NoticeDetails } from './NoticeDetails';
import { NoticeFields } from './NoticeFields';

function ReachPreview({ content, messagesText }: { content: NoticeContent; messagesText: string }) {
  const { data, error } = useOperationQuery('previewNotice', {
    startsAt: content.startsAt,
    endsAt: content.endsAt,
  });
  const pendingText = error ? 'The bookings could not be counted.' : 'Counting bookings…';
  return (
    <AppText variant="caption" isCentered isScaleLimited>
      {data ? `Touches ${formatCount(data.bookingCount, 'booking')}. ${messagesText}` : pendingText}
    </AppText>
  );
}

interface NoticeEditorProps {
  publishedNotice?: Notice;
  /** Returns what a new notice starts from, in place of the templates. */
  createDraft?: (now: number) => NoticeContent;
  reportId?: string;
  /** Called with the edited content if the user copies a notice that ended during the edit. */
  onCopy?: (content: NoticeContent) => void;
}

export function NoticeEditor({ publishedNotice, createDraft, reportId, onCopy }: NoticeEditorProps) {
  const now = useNow();
  const navigation = useNavigation();
  const [base] = useState(() => ({
    openedAt: getNow(),
    noticeId: publishedNotice?.id ?? randomUUID(),
    revision: publishedNotice?.revision ?? 0,
  }));
  // The request ID changes with the content, so only a repeat of the same content is deduplicated.
  const [edit, setEdit] = useState(() => ({
    content: publishedNotice ?? (createDraft ?? createNoticeDraft)(base.openedAt),
    requestId: randomUUID(),
    isDirty: false,
  }));
  const [notifyChoice, setNotifyChoice] = useState<boolean>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useOperation('saveNotice');
  const conflictingNotice = useNotice(
    hasErrorCode(saving.error, 'edit_conflict') ? base.noticeId : undefined,
  ).data;

  const { content, requestId } = edit;
  const validation = noticeContentSchema.safeParse(content);
  const issues = isSubmitted ? validation.error?.issues : undefined;

  const mustNotify =
    !publishedNotice || (validation.success && requiresNotification(publishedNotice, validation.data));
  // The title or the details of an urgent notice can hold its place, so they notify unless the user says otherwise.
  const shouldNotify = mustNotify || (notifyChoice ?? (isUrgent(content) && edit.isDirty));
  const urgentText = shouldNotify ? 'Also sent by e-mail or SMS.' : 'No message is sent.';
  const hasEnded =
    publishedNotice !== undefined &&
    (publishedNotice.endsAt <= now || hasErrorCode(saving.error, 'notice_ended'));

  function submitNotice(baseRevision: number): void {
    setIsSubmitted(true);
    if (validation.success)
      saving.run({
        requestId,
        noticeId: base.noticeId,
        baseRevision,
        content: validation.data,
        reportId,
        shouldNotify,
      });
  }

  function showInList(): void {
    const phase = getNoticePhase(content, getNow());
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Notices', params: { phase } }));
  }

  const notifyControl =
    publishedNotice &&
    (mustNotify ? (
      <AppText variant="label" isCentered isScaleLimited>
        {isEscalation(publishedNotice, content)
          ? 'It is more serious now'
          : 'The place, time or advice has changed'}
        , so everyone is notified again.
      </AppText>
    ) : (
      <Checkbox label="Notify everyone again" value={shouldNotify} onChange={setNotifyChoice} />
    ));

  return (
    <FormScreen
      title={publishedNotice ? 'Edit notice' : 'New notice'}
      submitLabel={publishedNotice ? 'Save changes' : 'Publish'}
      onSubmit={() => submitNotice(base.revision)}
      onSaved={publishedNotice ? undefined : showInList}
      isDirty={edit.isDirty}
      hasFieldErrors={issues !== undefined}
      status={saving}
      footer={
        <>
          {hasEnded ? (
            <Banner tone="warning" message="This notice has ended, so it cannot be changed.">
              <Button label="Copy as a new notice" isCompact onPress={() => onCopy?.(content)} />
            </Banner>
          ) : (
            notifyControl
          )}
          <ReachPreview content={content} messagesText={isUrgent(content) ? urgentText : ''} />
        </>
      }
    >
      {!publishedNotice && !createDraft && !edit.isDirty && (
        <Column gap="xs">
          <AppText variant="label">Start from a template</AppText>
          <Row canWrap>
            {Object.entries(NOTICE_TEMPLATES).map(([name, template]) => (
              <Button
                key={name}
                label={name}
                variant="outlined"
                isCompact
                onPress={() =>
                  setEdit({
                    ...edit,
                    content: createNoticeDraft(base.openedAt, template),
                    requestId: randomUUID(),
                  })
                }
              />
            ))}
          </Row>
        </Column>
      )}
      <NoticeFields
        value={content}
        onChange={(nextContent) => setEdit({ content: nextContent, requestId: randomUUID(), isDirty: true })}
        openedAt={base.openedAt}
        isPeriodFixed={Boolean(publishedNotice?.closedDates.length)}
        findError={(field) => issues?.find((issue) => issue.path[0] === field)?.message}
      />
      <Section title="Preview">
        {content.endsAt > content.startsAt ? (
          <NoticeSummary
            notice={{ ...content, title: content.title || 'Your title' }}
            now={Math.max(now, base.openedAt)}
          />
        ) : (
          <Banner tone="warning" message="Choose an end that is after the start." />
        )}
      </Section>
      {conflictingNotice && (
        <ConfirmSheet
          title="Someone else changed this"
          message="This is their version, which is published now."
          confirmLabel="Replace it with mine"
          cancelLabel="Go back to my edit"
          onConfirm={() => submitNotice(conflictingNotice.revision)}
          onClose={saving.reset}
        >
          <NoticeDetails notice={conflictingNotice} now={conflictingNotice.updatedAt} />
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}
