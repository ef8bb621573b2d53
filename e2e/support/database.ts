import {createRequire} from 'node:module';
import path from 'node:path';

const {Client} = createRequire(path.resolve('server/package.json'))('pg');

/** Runs SQL on the test server's database, to arrange what no API call can. */
export async function executeSql(server, sql) {
    const client = new Client({connectionString: server.config.DATABASE_URL});
    await client.connect();
    await client.query(sql).finally(() => client.end());
}
