import { sendRequest } from '../daemonClient';
import { connectOrStartDaemon } from '../startDaemon';

export async function startAgent(): Promise<void> {
  const { pid } = await sendRequest(await connectOrStartDaemon(), { type: 'status' });
  console.log(`Roamtab is running (process ${pid}).`);
}
