import { startSignature } from '../browser/signature';

startSignature();
