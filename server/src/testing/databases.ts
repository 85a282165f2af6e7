import { randomUUID } from "node:crypto";

import pg from "pg";

/** Set this to run the server's tests on PostgreSQL instead of the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

const administer = async (statement: string) => {
	const client = new pg.Client(postgresUrl);
	await client.connect();
	await client.query(statement).finally(() => client.end());
};

export const createPostgresDatabase = async () => {
	const name = `test_${randomUUID().replaceAll("-", "")}`;
	await administer(`create database ${name}`);
	const url = new URL(postgresUrl!);
	url.pathname = name;
	return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
};
