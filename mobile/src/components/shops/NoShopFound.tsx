import { Notice } from '../common';

export const NoShopFound = () => (
  <Notice
    icon="search-off"
    title="No shop by that name"
    message="Check the spelling, or type less of it."
  />
);
