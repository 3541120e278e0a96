export { recheckConnection, watchConnection } from './network.utils';
