import { Injectable } from '@nestjs/common';
import { RealtimePublisher } from '../events/realtime.publisher.js';
import { ProfilesRepository } from './profiles.repository.js';

@Injectable()
export class ProfileChangePublisher {
  constructor(
    private readonly profiles: ProfilesRepository,
    private readonly realtime: RealtimePublisher,
  ) {}

  /** Notifies the user's own devices, and everyone whose class or thread list has their name. */
  async publishChange(profileId: string): Promise<void> {
    await this.realtime.publishEvent([profileId], 'profile.updated', {});
    for (const { classId, viewerIds } of await this.profiles.findViewersByClass(profileId)) {
      await this.realtime.publishEvent(viewerIds, 'class.updated', { classId });
    }
  }
}
