import type { PropsWithChildren } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { BulletList } from '@/components/BulletList';
import { Disclosure } from '@/components/Disclosure';
import { Card, DashedRule, Section } from '@/components/Layout';
import { splitLines, splitListItems } from '@/domain/common/text';
import type { FormContent } from '@/domain/declaration';

/** Returns the key points and paragraphs of `form` that `other` lacks. */
function listDifferentLines(form: FormContent, other: FormContent): string[] {
  const listLines = ({ waiverKeyPoints, waiverText }: FormContent) => [
    ...splitListItems(waiverKeyPoints),
    ...splitLines(waiverText),
  ];
  return listLines(form).filter((line) => !listLines(other).includes(line));
}

/** Each paragraph is its own text element, so that a screen reader can move between them. */
export function WaiverPanel({
  form,
  earlierForm,
  children,
}: PropsWithChildren<{ form: FormContent; earlierForm?: FormContent | null }>) {
  const addedLines = earlierForm ? listDifferentLines(form, earlierForm) : [];
  const removedLines = earlierForm ? listDifferentLines(earlierForm, form) : [];
  return (
    <Section title="Waiver">
      <Card>
        {addedLines.length > 0 && (
          <Banner
            tone="warning"
            title="Changed since you started. It now says:"
            message={addedLines.join('\n\n')}
          />
        )}
        {removedLines.length > 0 && (
          <Banner tone="neutral" title="It no longer says:" message={removedLines.join('\n\n')} />
        )}
        <BulletList items={splitListItems(form.waiverKeyPoints)} />
        <Disclosure title="Read the full waiver" icon="file-document-outline">
          {splitLines(form.waiverText).map((paragraph, index) => (
            <AppText key={index}>{paragraph}</AppText>
          ))}
        </Disclosure>
        {children ? <DashedRule /> : null}
        {children}
      </Card>
    </Section>
  );
}
