import { useDatabase } from 'context/DatabaseContext';

/** @returns {import('domain/changes').AppData} */
export default function useData() {
  return useDatabase().data;
}
