import { hash } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import type { Services } from '../../src/services/createServices';
import type { Account } from '../../src/services/session/account';
import { saveLocalDocument } from '../../src/services/uploads/localDocuments';
import { openUploadQueue } from '../../src/services/uploads/openUploadQueue';
import type { UploadQueue } from '../../src/services/uploads/UploadQueue';
import type { BackendClient, FamilyLogin } from './backendClient';
import { createTestDevice } from './device/createTestDevice';
import { createPagePhoto } from './documentFixtures';
import { startFaultyNetwork, type FaultyNetwork } from './faultyNetwork';
import { listAgencySubmissions } from './submissions';
import { startServices, startSignedInServices, stopAllServices } from './testServices';

/** The app's services and upload queue behind a faulty network. The test ends each backoff. */
export class UploadPhone {
  readonly device = createTestDevice();
  readonly retryDelaysMs: number[] = [];
  login!: FamilyLogin;
  services!: Services;
  account!: Account;
  queue!: UploadQueue;
  private pendingRetry: (() => void) | null = null;

  private constructor(
    private readonly backend: BackendClient,
    readonly network: FaultyNetwork,
  ) {}

  /** Starts a phone that is signed in as a new family, and stops it when the test ends. */
  static async start(backend: BackendClient) {
    const phone = new UploadPhone(backend, await startFaultyNetwork(backend.serverUrl));
    onTestFinished(() => {
      stopAllServices();
      phone.network.stop();
    });
    await phone.signIn(await backend.createFamily('empty'));
    return phone;
  }

  async signIn(login: FamilyLogin) {
    stopAllServices();
    this.login = login;
    this.network.isOffline = false;
    await this.openQueue(await startSignedInServices(this.network.url, login, this.device));
  }

  async restartApp() {
    stopAllServices();
    await this.openQueue(await startServices(this.network.url, this.device));
  }

  async setOffline(isOffline: boolean) {
    this.network.isOffline = isOffline;
    this.device.network.emit(!isOffline);
    await expect.poll(() => this.services.connectivity.isOnline()).toBe(!isOffline);
  }

  savePhoto(bytes: Uint8Array) {
    return saveLocalDocument(
      this.device,
      this.account,
      { bytes, mime: 'image/jpeg', name: null },
      0,
    );
  }

  /** Queues `pageCount` distinct photos, and returns their SHA-256 digests in order. */
  async queuePhotos(pageCount: number) {
    const photos = await Promise.all(
      Array.from({ length: pageCount }, (_, index) => createPagePhoto(index + 1)),
    );
    this.queue.addUpload({
      documents: await Promise.all(photos.map((photo) => this.savePhoto(photo))),
    });
    return photos.map((photo) => hash('sha256', photo));
  }

  listUploads() {
    return this.queue.store.getState().uploads;
  }

  listPageFiles() {
    return this.device.files.listDirectory('uploads');
  }

  /** The page digests of each upload that the agency accepted from `login`. */
  async listAcceptedDigests(login = this.login) {
    const submissions = await listAgencySubmissions(this.backend, login.crn);
    return submissions.map(({ body }) =>
      (body as { documents: { sha256: string }[] }).documents.map(({ sha256 }) => sha256),
    );
  }

  waitForEmptyQueue() {
    return expect
      .poll(() => this.queue.store.getState())
      .toMatchObject({ uploads: [], transfer: null });
  }

  async waitForFailure() {
    await expect.poll(() => this.listUploads()[0]?.failure).toBeTruthy();
    return this.listUploads()[0];
  }

  waitForBackoff() {
    return expect.poll(() => this.pendingRetry).not.toBeNull();
  }

  async skipBackoffs(backoffCount: number) {
    for (let index = 0; index < backoffCount; index += 1) {
      await this.waitForBackoff();
      const startRetry = this.pendingRetry;
      this.pendingRetry = null;
      startRetry?.();
    }
  }

  private async openQueue({ services }: { services: Services }) {
    this.services = services;
    this.account = services.session.store.getState().account as Account;
    this.queue = await openUploadQueue(services, this.account, (callback, delayMs) => {
      this.retryDelaysMs.push(delayMs);
      this.pendingRetry = callback;
      return () => {
        this.pendingRetry = null;
      };
    });
  }
}
