import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { FormScreen } from '@/components/FormScreen';
import { Column, Row, Section } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { Checkbox } from '@/components/Toggles';
import { useOperation, useOperationQuery } from '@/core/server';
import { hasErrorCode } from '@/domain/common/errors';
import { formatCount } from '@/domain/common/text';
import {
  getNoticePhase,
  isEscalation,
  isPeriodExtended,
  isUrgent,
  type Notice,
  type NoticeContent,
  noticeContentSchema,
} from '@/domain/notice';
import { getNow } from '@/lib/device/clockStore';
import { NoticeSummary } from '../components/NoticeCard';
import { NoticeDetails } from '../components/NoticeDetails';
import { NoticeFields } from '../components/NoticeFields';
import { createNoticeDraft, NOTICE_TEMPLATES } from '../noticeTemplates';
import { useNotice } from '../useNotice';

function describeMessages(
  content: NoticeContent,
  published: Notice | undefined,
  shouldNotify: boolean,
): string {
  if (!isUrgent(content)) return '';
  if (!published || shouldNotify || isEscalation(published, content)) return 'Also sent by e-mail or SMS.';
  return isPeriodExtended(published, content)
    ? 'Those not told yet get an e-mail or SMS.'
    : 'No message is sent.';
}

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

function NoticeEditor({ publishedNotice }: { publishedNotice?: Notice }) {
  const navigation = useNavigation();
  const [base] = useState(() => ({
    openedAt: getNow(),
    noticeId: publishedNotice?.id ?? randomUUID(),
    revision: publishedNotice?.revision ?? 0,
  }));
  // The request ID changes with the content, so only a repeat of the same content is deduplicated.
  const [edit, setEdit] = useState(() => ({
    content: publishedNotice ?? createNoticeDraft(base.openedAt),
    requestId: randomUUID(),
    isDirty: false,
  }));
  const [shouldNotify, setShouldNotify] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useOperation('saveNotice');
  const conflictingNotice = useNotice(
    hasErrorCode(saving.error, 'edit_conflict') ? base.noticeId : undefined,
  ).data;

  const { content, requestId } = edit;
  const validation = noticeContentSchema.safeParse(content);
  const issues = isSubmitted ? validation.error?.issues : undefined;

  function submitNotice(baseRevision: number): void {
    setIsSubmitted(true);
    if (validation.success)
      saving.run({
        requestId,
        noticeId: base.noticeId,
        baseRevision,
        content: validation.data,
        shouldNotify,
      });
  }

  function showInList(): void {
    const phase = getNoticePhase(content, getNow());
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Notices', params: { phase } }));
  }

  const notifyChoice =
    publishedNotice &&
    (isEscalation(publishedNotice, content) ? (
      <AppText variant="label" isCentered isScaleLimited>
        It is more serious now, so everyone is notified again.
      </AppText>
    ) : (
      <Checkbox label="Notify everyone again" value={shouldNotify} onChange={setShouldNotify} />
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
          {notifyChoice}
          <ReachPreview
            content={content}
            messagesText={describeMessages(content, publishedNotice, shouldNotify)}
          />
        </>
      }
    >
      {!publishedNotice && !edit.isDirty && (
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
          <NoticeSummary notice={{ ...content, title: content.title || 'Your title' }} now={base.openedAt} />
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

export function NoticeEditorScreen({ route }: RouteProps<{ noticeId: string } | undefined>) {
  const source = useNotice(route.params?.noticeId);
  if (!route.params?.noticeId) return <NoticeEditor />;
  if (source.data) return <NoticeEditor publishedNotice={source.data} />;
  return (
    <Screen title="Edit notice">
      <DataView source={source} />
    </Screen>
  );
}
