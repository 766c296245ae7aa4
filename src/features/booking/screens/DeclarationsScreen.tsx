import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Section } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { SPACING } from '@/constants/layout';
import { pushDraftDetails, useDraftStore } from '@/core/booking';
import { parseEmergencyContact } from '@/domain/common/contactFields';
import { findPartyProblems } from '@/domain/party';
import {
  DeclarationCardList,
  describeDeclarationProblem,
  useDeclarationDraft,
  useEarlierDraftForm,
  WaiverAcceptance,
  WaiverPanel,
} from '@/features/declaration';
import { describePartyProblem, EmergencyContactFields } from '@/features/party';
import { useScrollToEnd } from '@/lib/hooks/useScrollToEnd';
import { BookingStepScreen, useReturnToStep } from '../components/BookingStepScreen';

export function DeclarationsScreen({ navigation }: RouteProps) {
  const returnToStep = useReturnToStep();
  const { passengers, hold } = useDraftStore();
  const { formSource, problems, emergencyContactFields } = useDeclarationDraft();
  const earlierForm = useEarlierDraftForm(formSource.data);
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [partyProblem] = findPartyProblems(passengers, hold?.count ?? 0);

  function submitStep(): void {
    setIsSubmitted(true);
    const contact = parseEmergencyContact(emergencyContactFields);
    if (!contact.success) return scrollToEnd();
    pushDraftDetails({ emergencyContact: contact.data });
    navigation.navigate('Review');
  }

  function scrollToCard(offsetY: number): void {
    scrollRef.current?.scrollTo({ y: offsetY - SPACING.xs });
  }

  const footer = (
    <>
      {problems[0] && (
        <AppText variant="caption" isCentered isScaleLimited>
          {describeDeclarationProblem(problems[0])}
        </AppText>
      )}
      <Button label="Continue" variant={problems.length > 0 ? 'outlined' : 'filled'} onPress={submitStep} />
    </>
  );

  return (
    <BookingStepScreen step="Declarations" footer={footer} scrollRef={scrollRef}>
      {partyProblem && (
        <Banner tone="warning" message={describePartyProblem(partyProblem)}>
          <Button
            label="Go to Passengers"
            variant="outlined"
            isCompact
            onPress={() => returnToStep('Passengers')}
          />
        </Banner>
      )}
      <DataView source={formSource}>
        {(form) => (
          <>
            <DeclarationCardList
              form={form}
              earlierForm={earlierForm}
              problems={problems}
              onCardOpened={scrollToCard}
            />
            <WaiverPanel form={form} earlierForm={earlierForm}>
              <WaiverAcceptance form={form} />
            </WaiverPanel>
          </>
        )}
      </DataView>
      <Section title="Emergency contact (optional)">
        <AppText variant="caption">Someone who is not on the trek. We remember them in your profile.</AppText>
        <EmergencyContactFields
          value={emergencyContactFields}
          onChange={(emergencyContact) => useDraftStore.update({ emergencyContact })}
          shouldShowErrors={isSubmitted}
        />
      </Section>
      <Banner
        tone="neutral"
        icon="shield-lock-outline"
        message="Answer as best you know: after paying, you can invite each adult to answer for themselves. Only you and the trail's administrators can see what you enter, and each of their reads is logged. The gate sees only whether someone is cleared. Answers are erased a year after the trek, unless there was an SOS."
      />
    </BookingStepScreen>
  );
}
