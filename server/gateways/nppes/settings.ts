import { serviceUrl } from '../addresses';

export const nppesSettings = {
  /** The NPI registry's API. It needs no key. */
  NPPES_URL: serviceUrl.default('https://npiregistry.cms.hhs.gov/api/'),
};
