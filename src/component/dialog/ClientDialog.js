import Avatar from 'component/icon/Avatar';
import useData from 'hooks/useData';
import { sortByName } from 'utils/names';

import OptionDialog from './OptionDialog';

/**
 * An OptionDialog of client ids for looking at past work, so archived clients are offered too,
 * last. `extraOptions` come first.
 */
export default function ClientDialog({ extraOptions = [], ...dialogProps }) {
  const options = sortByName(useData().clients)
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map(({ id, name, archived }) => ({
      value: id,
      label: name,
      description: archived ? 'Archived' : undefined,
      leading: <Avatar name={name} />,
    }));
  return <OptionDialog title="Client" options={[...extraOptions, ...options]} {...dialogProps} />;
}
