export * from './frame';
export * from './screen/model';
