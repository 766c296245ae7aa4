import { Disclosure } from '@/components/Disclosure';
import { useNoticeStore } from '@/core/notice';
import { formatCount } from '@/domain/common/text';
import { groupExploreNotices } from '@/domain/notice';
import { NoticeLinks } from '@/features/notice';

export function ExploreNotices({ now }: { now: number }) {
  const { prominent, routine, coming } = groupExploreNotices(
    useNoticeStore((state) => state.notices),
    now,
  );
  const closureCount = coming.filter(({ type }) => type === 'closure').length;
  const counts = {
    'routine notice': routine.length,
    'coming closure': closureCount,
    'coming notice': coming.length - closureCount,
  };
  const summary = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
  return (
    <>
      <NoticeLinks notices={prominent} />
      {summary ? (
        <Disclosure title={summary} icon="bullhorn-outline">
          <NoticeLinks notices={[...routine, ...coming]} />
        </Disclosure>
      ) : null}
    </>
  );
}
