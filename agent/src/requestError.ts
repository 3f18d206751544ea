// Not through the package's index, which would make the command load axios and zod at every start.
export { RequestError } from '@roamtab/protocol/src/requestError';
