import { ApiProperty } from '@nestjs/swagger';
import { PageText } from '../../catalog/dto/book-text.dto.js';

export class FileText {
  @ApiProperty({ type: String, nullable: true, description: 'The tag that the PDF declares.' })
  language!: string | null;

  @ApiProperty({ type: [PageText], description: 'A page beyond the extraction limits is absent.' })
  pages!: PageText[];
}
