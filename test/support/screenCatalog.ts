/** Every screen by role, as [route name, URL path, text that appears once its data has loaded]. */
export function listScreens({ bookingId, activeBookingId, noticeId, sosId }) {
  return {
    guest: [
      ['SignIn', '/sign-in', 'Welcome to Shola Pass'],
      ['FieldGuide', '/field-guide', 'Elephants'],
      ['Privacy', '/privacy', 'Sample Trail Office'],
      ['Notice', `/notice/${noticeId}`, 'What to do'],
      ['Explore', '/', 'Meesapulimala'],
    ],
    trekker: [
      ['Book', '/book', 'of 50 left'],
      ['Trips', '/trips', 'View ticket'],
      ['Alerts', '/alerts', 'Booking confirmed'],
      ['Profile', '/profile', 'Saved passengers'],
      ['ProfileDetails', '/profile/details', 'Your name'],
      ['SavedPassenger', '/profile/passenger', 'Full name'],
      ['SavedVehicle', '/profile/vehicle', 'Registration number'],
      ['NotificationSettings', '/profile/notifications', 'Wildlife advisories'],
      ['Ticket', `/ticket/${bookingId}`, 'Saved on this phone'],
      ['DeclarationRecord', `/ticket/${bookingId}/declarations`, 'Accepted by'],
      ['HealthUpdate', `/ticket/${bookingId}/health/passenger-0`, 'A heart condition?'],
      ['Reschedule', `/ticket/${bookingId}/reschedule`, 'of 50 left'],
      ['ActiveTrek', `/ticket/${activeBookingId}/trek`, 'Entered at'],
    ],
    // These need a hold, which only the app itself can put in the draft.
    booker: [
      ['Passengers', '/book/passengers', 'held for'],
      ['PassengerForm', '/book/passenger', 'Full name'],
      ['Vehicle', '/book/vehicle', 'Registration number'],
      ['Declarations', '/book/declarations', 'Read the full waiver'],
      ['Review', '/book/review', 'Accept the waiver'],
    ],
    gate: [
      ['Scan', '/gate/scan', 'Roster updated'],
      ['OnTrail', '/gate/on-trail', 'out for'],
      ['StaffTrips', '/staff/trips', 'No trips yet'],
    ],
    admin: [
      ['Slots', '/admin/slots', 'quota 50'],
      ['Notices', '/admin/notices', 'Wildlife'],
      ['Sos', '/admin/sos', 'SOS pin'],
      ['StaffMenu', '/staff/menu', 'Activity log'],
      ['TrekEditor', '/admin/trek', 'Trek name'],
      ['DailyPattern', '/admin/pattern', 'Slot 2'],
      ['CloseDates', '/admin/close-dates', 'First closed date'],
      ['NoticeEditor', `/admin/notice-editor?noticeId=${noticeId}`, 'Touches'],
      ['NoticeReach', `/admin/notices/${noticeId}`, 'Bookings touched'],
      ['SosDetail', `/admin/sos/${sosId}`, 'For rescuers'],
      ['Refunds', '/admin/refunds', 'No failed refunds'],
      ['Staff', '/admin/staff', 'gate@example.com'],
      ['SystemStatus', '/admin/status', 'No message has failed'],
      ['AuditLog', '/admin/log', 'Published a notice'],
      ['FormVersions', '/admin/form', 'Version '],
      ['FormEditor', '/admin/form-editor', 'Question 1'],
      ['DeclarationLookup', '/admin/declarations', 'Booking ID'],
    ],
  };
}
