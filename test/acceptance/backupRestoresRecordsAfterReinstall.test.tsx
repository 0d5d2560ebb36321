import { screen } from '@testing-library/react-native';
import { createSampleProfile } from '../../dev/sampleProfiles';
import { getSharedFile, pickBackup } from '../backupActions';
import { readStoredUserData, renderApp, restartApp } from '../renderApp';
import { press } from '../userActions';

test('a backup returns all leave, salary and reminder records after a reinstall', async () => {
  const oldInstall = await renderApp({ userData: createSampleProfile(), route: 'Settings' });
  await press(/^Export a backup/);
  screen.unmount();

  const newInstall = await renderApp();
  await pickBackup(newInstall, getSharedFile(oldInstall).text);
  await press('Restore');

  expect(await readStoredUserData(newInstall)).toEqual(createSampleProfile());
  await restartApp(newInstall, { route: 'Payments' });
  expect(screen.getAllByText('Taşıt kredisi')).not.toHaveLength(0);
});
