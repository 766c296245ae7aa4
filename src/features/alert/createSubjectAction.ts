import { CommonActions, StackActions } from '@react-navigation/native';
import { useSessionStore } from '@/core/account';
import type { NotificationSubject } from '@/domain/alert';

/** Returns the navigation action that opens what a notification is about. */
export function createSubjectAction({ kind, id }: NotificationSubject) {
  switch (kind) {
    case 'notice':
      return CommonActions.navigate('Notice', { noticeId: id });
    case 'booking':
      return CommonActions.navigate('Ticket', { bookingId: id });
    case 'trips':
      return useSessionStore.getState().session?.role === 'trekker'
        ? StackActions.popTo('Tabs', { screen: 'Trips' })
        : CommonActions.navigate('StaffTrips');
    case 'report':
      return useSessionStore.getState().session?.role === 'admin'
        ? StackActions.popTo('Tabs', { screen: 'Notices' })
        : CommonActions.navigate('ReportSighting');
    case 'refund':
      return CommonActions.navigate('Refunds');
    case 'sos':
      return CommonActions.navigate('SosDetail', { sosId: id });
    case 'overdue':
      return CommonActions.navigate('Group', { bookingId: id });
  }
}
