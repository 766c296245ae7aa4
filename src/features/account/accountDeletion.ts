export const ACCOUNT_DELETION_EFFECTS = [
  'Your sign-in, profile, saved passengers, vehicles, ID files, emergency contacts, alerts and waiting-list places are deleted, and ID numbers in your bookings are cut to four characters.',
  'Trips that you joined leave your account, and your place on them stays booked. People who joined your past trips keep their own copy.',
  'The operator keeps paid bookings, payments and waivers. Positions are erased 30 days after a trek, and health answers after a year. A trek that had an SOS is kept whole.',
];
