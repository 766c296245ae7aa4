import type { PropsWithChildren } from 'react';
import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Disclosure } from '@/components/Disclosure';
import { Card, DashedRule, Section } from '@/components/Layout';
import { splitLines, splitListItems } from '@/domain/common/text';
import type { FormContent } from '@/domain/declaration';

/** Each paragraph is its own text element, so that a screen reader can move between them. */
export function WaiverPanel({ form, children }: PropsWithChildren<{ form: FormContent }>) {
  return (
    <Section title="Waiver">
      <Card>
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
