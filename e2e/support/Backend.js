import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { expect } from '@playwright/test';
import moment from 'moment-timezone';

import { MEDIA_PATHS, STARTER_STORIES, UPDATE } from './sampleContent';

const formatUtcDate = (time) => moment.utc(time).format('YYYY-MM-DD');

/**
 * Arranges data through the real API. An account is `{ email, token, profile }`. A team is the
 * API's Team with `goer`, its published starter `stories` and its `invite`.
 */
export class Backend {
  constructor(requestContext) {
    this.requestContext = requestContext;
    this.url = process.env.E2E_API_URL;
  }

  /** `endpoint` is like `GET /me`. `options` are Playwright's. Throws on an error status. */
  async sendRequest(endpoint, { account, ...options } = {}) {
    const [method, path] = endpoint.split(' ');
    const response = await this.requestContext.fetch(this.url + path, {
      method,
      headers: account && { Authorization: `Bearer ${account.token}` },
      failOnStatusCode: true,
      // Retries only a reset connection, which the server's keep-alive timeout can cause.
      maxRetries: 1,
      ...options,
    });
    return response.status() === 204 ? null : response.json();
  }

  createEmailAddress() {
    return `ruth.${randomUUID().slice(0, 8)}@example.org`;
  }

  async createSession(email) {
    return {
      email,
      ...(await this.sendRequest('POST /dev/sessions', { data: { email } })),
    };
  }

  async createAccount({ displayName, hasAvatar } = {}) {
    const account = await this.createSession(this.createEmailAddress());
    const avatarKey = hasAvatar
      ? await this.uploadMedia(account, 'photo', 'avatar')
      : null;
    account.profile = await this.sendRequest('PATCH /me', {
      account,
      data: { displayName, avatarKey },
    });
    return account;
  }

  /** Returns the key of the uploaded sample. `mediaType` is `photo` or `video`. */
  async uploadMedia(account, mediaType, purpose = 'story') {
    const { key } = await this.sendRequest('POST /media', {
      account,
      params: { purpose },
      multipart: { file: fs.createReadStream(MEDIA_PATHS[mediaType]) },
    });
    return key;
  }

  /** Publishes one starter per entry of `stories`, which overrides a sample's fields. */
  async createTeam({
    name = 'Highland Clinic',
    goerName = 'Hannah',
    goer,
    stories = STARTER_STORIES,
    invite = {},
  } = {}) {
    const account = goer ?? (await this.createAccount());
    const team = await this.sendRequest('POST /teams', {
      account,
      data: { name, displayName: goerName },
    });
    await this.#refreshProfile(account);
    team.goer = account;
    team.stories = await this.#publishStarters(team, stories);
    if (stories.length > 0) {
      team.invite = await this.sendRequest(`PATCH /teams/${team.id}/invite`, {
        account,
        data: invite,
      });
    }
    return team;
  }

  /** Returns the id of the membership. */
  async joinTeam(account, team) {
    const redemption = await this.sendRequest('POST /codes/redeem', {
      account,
      data: { code: team.invite.code },
    });
    await this.#refreshProfile(account);
    return redemption.team.membershipId;
  }

  /** Returns a new account, with the `membershipId` that it has in `team`. */
  async createSender(team, accountOptions) {
    const account = await this.createAccount({
      displayName: 'Ruth Calloway',
      ...accountOptions,
    });
    account.membershipId = await this.joinTeam(account, team);
    return account;
  }

  removeSender(team, { membershipId }) {
    return this.sendRequest(`DELETE /memberships/${membershipId}`, {
      account: team.goer,
    });
  }

  async postUpdate(team, { mediaType, ...fields } = {}) {
    const mediaKey =
      mediaType && (await this.uploadMedia(team.goer, mediaType));
    return this.#createStory(team, {
      ...UPDATE,
      kind: 'update',
      status: 'published',
      mediaKey,
      ...fields,
    });
  }

  async recordPrayer(
    account,
    story,
    { prayedAt = new Date(), ...fields } = {},
  ) {
    const data = {
      id: randomUUID(),
      teamId: story.teamId,
      storyId: story.id,
      prayedAt,
      localDate: formatUtcDate(prayedAt),
      ...fields,
    };
    await this.sendRequest('POST /events', { account, data });
    return data;
  }

  createStretch(
    account,
    team,
    { startDate = new Date(), lengthDays = 7, ...fields } = {},
  ) {
    const data = {
      id: randomUUID(),
      teamId: team.id,
      startDate: formatUtcDate(startDate),
      endDate: formatUtcDate(moment.utc(startDate).add(lengthDays - 1, 'days')),
      cadence: 'daily',
      reminderTime: '08:00',
      timezone: 'UTC',
      ...fields,
    };
    return this.sendRequest('POST /stretches', { account, data });
  }

  /** Waits for `messageCount` emails to `recipient`, and returns the newest: `{ code, link, html }`. */
  async readSignInEmail(recipient, messageCount = 1) {
    const listMessages = () =>
      this.sendRequest('GET /dev/mailbox/messages', { params: { recipient } });
    await expect.poll(listMessages).toHaveLength(messageCount);
    const [newestMessage] = await listMessages();
    return newestMessage;
  }

  async #refreshProfile(account) {
    account.profile = await this.sendRequest('GET /me', { account });
  }

  #createStory(team, fields) {
    return this.sendRequest('POST /stories', {
      account: team.goer,
      data: { id: randomUUID(), teamId: team.id, ...fields },
    });
  }

  /** Fills the drafts that a new team has before it adds more stories. */
  async #publishStarters(team, stories) {
    const account = team.goer;
    const drafts = await this.sendRequest('GET /stories', { account });
    const publishedStories = [];
    for (const [index, overrides] of stories.entries()) {
      const data = {
        ...STARTER_STORIES[index % STARTER_STORIES.length],
        status: 'published',
        ...overrides,
      };
      const draft = drafts.find(
        ({ teamId, order }) => teamId === team.id && order === index,
      );
      publishedStories.push(
        draft
          ? await this.sendRequest(`PUT /stories/${draft.id}`, {
              account,
              data,
            })
          : await this.#createStory(team, { kind: 'starter', ...data }),
      );
    }
    return publishedStories;
  }
}
