import { endRemoteSession } from '../../account/accountSession';
import { replaceAccount } from '../replaceAccount';

export async function logOut(): Promise<void> {
  const account = await replaceAccount(null);
  if (!account?.tokens) {
    console.log('This computer is not signed in.');
    return;
  }
  console.log('Signed out. Tabs keep running on this computer.');
  if (!(await endRemoteSession(account))) {
    console.error(
      'The relay could not be told. Remove this computer in the app to end its session there too.',
    );
  }
}
