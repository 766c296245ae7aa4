import type { FormContent } from '@/domain/declaration';

export const INITIAL_FORM: FormContent = {
  waiverKeyPoints: [
    'This is a steep, remote trek with cliffs, sudden weather and wild animals.',
    'Help can take hours to reach you, and there is little or no phone signal.',
    'You will stay with your guide and turn back when asked.',
    'The health answers are true, and you will update them if they change.',
  ].join('\n'),
  waiverText: [
    '1. The risks. I understand that this trek crosses steep, uneven and exposed ground at high altitude. Falls, cold, mist, lightning, wild animals and altitude sickness can cause serious injury or death. Medical help may be several hours away.',
    '2. Our choice. Everyone on this booking takes part freely. I have told each adult what this waiver says, and each has asked me to accept it for them.',
    '3. Our health. The health answers on this booking are true as far as I know. If one changes before the trek, I will update it. Staff may refuse entry to anyone who seems unfit on the day.',
    '4. Children. Each person under 18 will stay in the care of the adult named for them. Where that adult is not a parent or legal guardian, a parent or legal guardian has agreed to the trek and to this waiver.',
    '5. On the trail. We will stay on the route with our guide, follow notices and instructions, and turn back when asked. We will not feed or approach animals, light fires, drink alcohol or leave litter.',
    '6. In an emergency. I agree to first aid and evacuation for anyone on this booking, and to rescuers being given our health answers, notes, location and emergency contact.',
    '7. Responsibility. We accept the ordinary risks of mountain trekking. As far as the law allows, the operator is not liable for harm that comes from those risks or from our not following instructions. Nothing here removes liability for negligence, or any right that the law does not let us give up.',
  ].join('\n\n'),
  questions: [
    {
      id: 'heartCondition',
      text: 'A heart condition?',
      reason: 'Hours of climbing in thin air strain the heart, and the nearest hospital is hours away.',
      advice: 'The climb and the thin air are not safe with a heart condition, and help is too far away.',
      isBlocking: true,
    },
    {
      id: 'recentSurgery',
      text: 'Surgery in the last six months?',
      reason: 'Steep ground and a fall can undo healing, even when you feel well.',
      advice:
        'The body needs longer to heal before a climb like this. We hope to see you once six months have passed.',
      isBlocking: true,
    },
    {
      id: 'pregnancy',
      text: 'Pregnant?',
      reason:
        'Falls and altitude are a risk in pregnancy, and there is no medical care on the trail. We ask everyone.',
      advice: 'The trail is too steep and too far from medical care to be safe in pregnancy.',
      isBlocking: true,
    },
    {
      id: 'asthma',
      text: 'Asthma?',
      reason: 'Cold air and effort can start an attack. Rescuers need to know.',
      advice: 'Carry your reliever inhaler in a pocket, and tell your guide before you start.',
      isBlocking: false,
    },
    {
      id: 'diabetes',
      text: 'Diabetes?',
      reason: 'A long climb can lower blood sugar quickly, and that can look like tiredness.',
      advice: 'Carry your medicine, glucose and extra food, and eat at every rest.',
      isBlocking: false,
    },
    {
      id: 'seizures',
      text: 'Seizures or epilepsy?',
      reason: 'Parts of the path run beside a cliff.',
      advice:
        'Ask your doctor first, take your medicine as usual, and walk beside someone who knows what to do.',
      isBlocking: false,
    },
    {
      id: 'severeAllergy',
      text: 'A severe allergy?',
      reason: 'Stings happen on the trail, and rescuers must know which medicines to avoid.',
      advice: 'Carry your emergency medicine, and show a companion how to use it.',
      isBlocking: false,
    },
    {
      id: 'altitudeSickness',
      text: 'Altitude sickness before?',
      reason: 'People who have had it once are more likely to get it again above 2,500 m.',
      advice:
        'Climb slowly and drink water. With a headache, nausea or dizziness, tell your guide and go down.',
      isBlocking: false,
    },
  ],
};
