import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { toOptions } from '@/components/Choices';
import { DataView, LoadMoreButton } from '@/components/DataView';
import { Card, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useLiveDocument, useLiveQuery, useOperation, usePagedQuery } from '@/core/server';
import { selectUnreachedMessages } from '@/domain/alert';
import { formatAge } from '@/domain/common/time';
import {
  CHANNEL_LABELS,
  hasJobStopped,
  type JobName,
  type JobRun,
  JOBS,
  selectChannelStatuses,
  selectFaults,
  selectJobRuns,
} from '@/domain/system';
import { OfflineBanner } from '@/features/shell';
import { useNow } from '@/lib/hooks/useNow';
import { MessageRow } from './MessageRow';

function ChannelList({ now }: { now: number }) {
  const statuses = useLiveQuery(selectChannelStatuses());
  return (
    <DataView source={statuses}>
      {(data) => (
        <Card>
          {toOptions(CHANNEL_LABELS).map(({ value, label }) => {
            const status = data.find(({ id }) => id === value);
            if (!status)
              return (
                <ListRow key={value} icon="minus" tone="neutral" title={label} description="Not used yet" />
              );
            if (!status.failure)
              return <ListRow key={value} icon="check" title={label} description="Worked when last used" />;
            const { since, description } = status.failure;
            return (
              <ListRow
                key={value}
                icon="alert-circle-outline"
                tone="danger"
                title={`${label} is failing`}
                description={`First failed ${formatAge(since, now)}: ${description}`}
              />
            );
          })}
        </Card>
      )}
    </DataView>
  );
}

function TestMessage({ messageId }: { messageId: string }) {
  const { data } = useLiveDocument('messages', messageId);
  return data ? <MessageRow message={data} /> : null;
}

function TestAlert() {
  const sending = useOperation('sendTestAlert');
  return (
    <>
      <ErrorBanner error={sending.error} />
      <Button
        label="Send a test alert"
        icon="alarm-light-outline"
        variant="outlined"
        isLoading={sending.isPending}
        onPress={() => sending.run({})}
      />
      {sending.result && (
        <Card>
          {sending.result.messageIds.map((id) => (
            <TestMessage key={id} messageId={id} />
          ))}
        </Card>
      )}
    </>
  );
}

function JobRow({ name, run, now }: { name: JobName; run: JobRun | undefined; now: number }) {
  const title = JOBS[name].label;
  if (!run) return <ListRow icon="minus" tone="warning" title={title} description="Has not run yet" />;
  const problems = [
    hasJobStopped(run, now) && 'It has stopped.',
    run.failedSteps.length > 0 && `Failed: ${run.failedSteps.join(', ')}.`,
  ].filter(Boolean);
  const description = [`Last ran ${formatAge(run.finishedAt, now)}.`, ...problems].join(' ');
  return (
    <ListRow
      icon={problems.length > 0 ? 'alert-circle-outline' : 'check'}
      tone={problems.length > 0 ? 'danger' : 'success'}
      title={title}
      description={description}
    />
  );
}

function UnreachedMessages() {
  const messages = usePagedQuery(selectUnreachedMessages());
  const retry = useOperation('retryMessages');
  const messageIds = messages.data?.slice(0, 100).map(({ id }) => id) ?? [];
  return (
    <Section
      title="Failed messages"
      action={
        messageIds.length > 1 && (
          <Button
            label={`Retry these ${messageIds.length}`}
            variant="text"
            isCompact
            isLoading={retry.isPending}
            onPress={() => retry.run({ messageIds })}
          />
        )
      }
    >
      <ErrorBanner error={retry.error} />
      <DataView source={messages}>
        {(data) =>
          data.length === 0 ? (
            <AppText variant="caption">No message has failed.</AppText>
          ) : (
            data.map((message) => (
              <Card key={message.id}>
                <MessageRow message={message} />
              </Card>
            ))
          )
        }
      </DataView>
      <LoadMoreButton pager={messages} />
    </Section>
  );
}

export function SystemStatusScreen() {
  const now = useNow();
  const jobRuns = useLiveQuery(selectJobRuns());
  const { data: faults = [] } = useLiveQuery(selectFaults());
  return (
    <Screen title="System status">
      <OfflineBanner message="This status may be out of date." />
      <ChannelList now={now} />
      <TestAlert />
      <Section title="Scheduled jobs">
        <DataView source={jobRuns}>
          {(runs) => (
            <Card>
              {(Object.keys(JOBS) as JobName[]).map((name) => (
                <JobRow key={name} name={name} run={runs.find(({ id }) => id === name)} now={now} />
              ))}
            </Card>
          )}
        </DataView>
      </Section>
      {faults.length > 0 && (
        <Banner
          tone="warning"
          title="Records that could not be processed"
          message={`They were skipped. Give these to whoever runs the server: ${faults.map(({ path }) => path).join(', ')}`}
        />
      )}
      <UnreachedMessages />
    </Screen>
  );
}
