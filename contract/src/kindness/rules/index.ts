export * from './bodyRemarks';
export { contactRequests } from './contactDetails';
export * from './hate';
export * from './insults';
export * from './itemUses';
export * from './sexualRemarks';
export * from './threats';
