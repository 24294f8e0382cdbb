import { downloadTableFile } from '../download/table.downloader';
import { TABLE_FILES } from '../download/tableFile.data';
import { DOWNLOAD_DIRECTORY } from '../paths.constant';
import { runCommand } from './command.helper';

runCommand(async () => {
  for (const file of TABLE_FILES) {
    console.log(`${file.path}: ${await downloadTableFile(file, DOWNLOAD_DIRECTORY)}`);
  }
  console.log('All food tables are verified. Run "npm run catalog" to build the full catalog.');
});
